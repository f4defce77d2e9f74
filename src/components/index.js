export { default as Badge } from './display/Badge';
export { default as CountBadge } from './display/CountBadge';
export { default as DetailRow } from './display/DetailRow';
export { default as Icon } from './display/Icon';
export { default as IconTile } from './display/IconTile';
export { default as Logo } from './display/Logo';
export { default as PlaceMap } from './display/PlaceMap';
export { default as ProductTile } from './display/ProductTile';
export { default as Stat } from './display/Stat';
export { default as Text } from './display/Text';

export { default as BranchPicker } from './controls/BranchPicker';
export { default as Button } from './controls/Button';
export { default as Chips } from './controls/Chips';
export { default as IconButton } from './controls/IconButton';
export { SECOND_TAP_MS } from './controls/lastTap';
export { default as MenuButton } from './controls/MenuButton';
export { default as ReceiptButtons } from './controls/ReceiptButtons';
export { default as SearchBar } from './controls/SearchBar';
export { default as ShareButton } from './controls/ShareButton';
export { default as ShareButtons } from './controls/ShareButtons';
export { default as SignOutButton } from './controls/SignOutButton';
export { default as Stepper } from './controls/Stepper';
export { default as Tabs } from './controls/Tabs';
export { default as ToolButton } from './controls/ToolButton';
export { default as Touchable } from './controls/Touchable';

export { default as PhotoDialog } from './camera/PhotoDialog';
export { default as ScanButton } from './camera/ScanButton';

export { default as LineChart } from './charts/LineChart';
export { default as BarList } from './charts/BarList';

export { default as ActionCard } from './feedback/ActionCard';
export { default as Banner } from './feedback/Banner';
export { default as LocationProblem } from './feedback/LocationProblem';
export { default as ProgressBar } from './feedback/ProgressBar';

export { default as BranchFilter } from './filters/BranchFilter';
export { default as DateFilter } from './filters/DateFilter';
export { default as FilterBar } from './filters/FilterBar';
export { default as PeriodFilter } from './filters/PeriodFilter';

export { default as BesideField } from './form/BesideField';
export { default as BirthDateInput } from './form/BirthDateInput';
export { default as ChoiceInput } from './form/ChoiceInput';
export { default as DateInput } from './form/DateInput';
export { default as Field } from './form/Field';
export { default as FieldNote } from './form/FieldNote';
export { default as Form } from './form/Form';
export { default as FormScreen } from './form/FormScreen';
export { default as MoneyInput } from './form/MoneyInput';
export { default as PickerInput } from './form/PickerInput';
export { default as SelectInput } from './form/SelectInput';
export { default as TextInput } from './form/TextInput';
export { default as Toggle } from './form/Toggle';
export { default as Unfold } from './form/Unfold';

export { default as Card } from './layout/Card';
export { default as Column } from './layout/Column';
export { default as Divider } from './layout/Divider';
export { default as Panes } from './layout/Panes';
export { default as Row } from './layout/Row';
export { default as Screen } from './layout/Screen';
export { default as Scroll } from './layout/Scroll';
export { default as Section } from './layout/Section';
export { default as SplitView } from './layout/SplitView';
export { default as Tiles } from './layout/Tiles';
export { default as WelcomeFrame } from './layout/WelcomeFrame';

export { default as FigureGroup } from './lists/FigureGroup';
export { default as FigureRow } from './lists/FigureRow';
export { default as ListRow } from './lists/ListRow';
export { default as PagedGrid } from './lists/PagedGrid';
export { default as PagedList } from './lists/PagedList';
export { default as PagedTable } from './lists/PagedTable';
export { default as Tips } from './lists/Tips';

export { default as ConfirmButton } from './modals/ConfirmButton';
export { default as ConfirmDialog } from './modals/ConfirmDialog';
export { default as Dialog } from './modals/Dialog';
export { default as EvidenceDialog } from './modals/EvidenceDialog';
export { default as FormDialog } from './modals/FormDialog';
export { default as PasswordDialog } from './modals/PasswordDialog';
export { default as OptionsDialog } from './modals/OptionsDialog';

export { default as HeaderToggle } from './sheets/HeaderToggle';
export { default as SheetColumns } from './sheets/SheetColumns';
export { default as SheetImport } from './sheets/SheetImport';
export { default as SheetInvitation } from './sheets/SheetInvitation';
export { default as SheetReview } from './sheets/SheetReview';
export { default as UndoImportButton } from './sheets/UndoImportButton';

export { default as EmptyState } from './states/EmptyState';
export { default as LoadedScreen } from './states/LoadedScreen';
export { default as QueryView } from './states/QueryView';
export { default as Skeleton } from './states/Skeleton';

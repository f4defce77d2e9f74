import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import SearchBar from '../controls/SearchBar';
import Icon from '../display/Icon';
import Card from '../layout/Card';
import Divider from '../layout/Divider';
import ListRow from '../lists/ListRow';
import EmptyState from '../states/EmptyState';
import Dialog from './Dialog';

const MOST_WITHOUT_SEARCH = 12;

const plain = words =>
  words
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Picks one of `options` (`{value, label, hint}`). A long list gets a search bar. */
const OptionsDialog = ({ title, options, value, onChange, onClose }) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isLong = options.length > MOST_WITHOUT_SEARCH;

  const renderOption = option => (
    <ListRow
      key={String(option.value)}
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      subtitle={option.hint}
      selected={option.value === value}
      trailing={option.value === value && <Icon name="check" tone="brand" />}
      onPress={() => {
        onClose();
        onChange(option.value);
      }}
    />
  );

  return (
    <Dialog title={title} fixed={isLong} onClose={onClose}>
      {isLong ? (
        <>
          <SearchBar label={t('common.search')} value={search} onChange={setSearch} />
          <FlatList
            data={options.filter(option => plain(option.label).includes(plain(search.trim())))}
            keyExtractor={option => String(option.value)}
            renderItem={({ item }) => renderOption(item)}
            keyboardShouldPersistTaps="handled"
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={<EmptyState icon="magnify-close" title={t('common.noMatch')} />}
          />
        </>
      ) : (
        <Card divided>{options.map(renderOption)}</Card>
      )}
    </Dialog>
  );
};

export default OptionsDialog;

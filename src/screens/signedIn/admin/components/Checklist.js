import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Section, Text } from '../../../../components';
import { useOpenSection } from '../../../../hooks/useOpenSection';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import PinDialog from '../../account/components/PinDialog';
import MenuRow from '../../workspaces/components/MenuRow';
import InviteDialog from './InviteDialog';

/** A new pharmacy's first steps. It goes away once they are all done. */
const Checklist = ({ checklist }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const { profile } = useWorkspace();

  const steps = Object.entries({
    products: { onPress: () => navigation.navigate('ProductImport') },
    stock: { onPress: () => openSection('Inventory') },
    staff: { opens: InviteDialog },
    pin: { opens: PinDialog },
  });
  const isDone = { ...checklist, pin: profile.hasPin };
  const done = steps.filter(([step]) => isDone[step]).length;
  const progress = t('admin.checklist.progress', { done, total: steps.length });

  return (
    checklist &&
    done < steps.length && (
      <Section
        title={t('admin.checklist.title')}
        action={<Text variant="secondary">{progress}</Text>}
      >
        <Card divided>
          {steps.map(([step, action]) => (
            <MenuRow
              key={step}
              icon="radiobox-blank"
              title={t(`admin.checklist.${step}.title`)}
              subtitle={t(`admin.checklist.${step}.hint`)}
              {...action}
              {...(isDone[step] && {
                icon: 'check-circle',
                tone: 'good',
                trailing: <Badge tone="good" label={t('common.done')} />,
              })}
            />
          ))}
        </Card>
      </Section>
    )
  );
};

export default Checklist;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecentImportsQuery } from '../../../../api/imports';
import { Badge, Card, ListRow, Section } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const TONES = {
  queued: 'info',
  running: 'info',
  planned: 'caution',
  done: 'good',
  failed: 'danger',
};

const RecentImports = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { data } = useRecentImportsQuery();

  return (
    data?.items.length > 0 && (
      <Section title={t('imports.recent')}>
        <Card divided>
          {data.items.map(({ id, fileName, at, status, review, refused }) => (
            <ListRow
              key={id}
              title={fileName}
              subtitle={format.recent(at)}
              trailing={
                status === 'done' && refused > 0 ? (
                  <Badge tone="caution" label={t('imports.refusedRows', { count: refused })} />
                ) : (
                  <Badge
                    tone={TONES[status]}
                    label={t(
                      `imports.status.${review === 'awaited' && status === 'running' ? 'checking' : status}`,
                    )}
                  />
                )
              }
              onPress={() => navigation.navigate('ImportResult', { id })}
            />
          ))}
        </Card>
      </Section>
    )
  );
};

export default RecentImports;

import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { useMarkReachedMutation, useRecallWalkInsInfiniteQuery } from '../../../../api/recalls';
import { Badge, Button, FigureGroup, FigureRow, Icon, QueryView } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useFormat } from '../../../../hooks/useFormat';

const WalkIn = ({ recallId, patient }) => {
  const { id, fullName, phone, suppliedAt, reachedAt, reachedByName } = patient;
  const { t } = useTranslation();
  const format = useFormat();
  const [mark] = useMarkReachedMutation();
  const [toggle] = useAction(() => mark({ recallId, patientId: id, reached: !reachedAt }));
  const state = reachedAt
    ? t('recalls.walkIns.reachedBy', { name: reachedByName, date: format.dayMonth(reachedAt) })
    : t('recalls.walkIns.suppliedOn', { date: format.date(suppliedAt) });

  return (
    <FigureRow
      role="checkbox"
      aria-checked={Boolean(reachedAt)}
      title={fullName}
      subtitle={`${phone ?? t('recalls.walkIns.noPhone')}\n${state}`}
      onPress={toggle}
    >
      <Icon
        name={reachedAt ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={reachedAt ? 'good' : 'muted'}
      />
    </FigureRow>
  );
};

/** The patients to phone, since no app tells them. */
const RecallWalkIns = ({ recall }) => {
  const { t } = useTranslation();
  const walkIns = useRecallWalkInsInfiniteQuery(recall.id);

  return (
    <QueryView quiet query={walkIns}>
      {data => {
        const [{ total, reached }] = data.pages;
        return (
          total > 0 && (
            <FigureGroup
              title={t(recall.liftedAt ? 'recalls.walkIns.lifted' : 'recalls.walkIns.title')}
              action={
                <Badge
                  tone={reached < total ? 'caution' : 'good'}
                  label={t('recalls.walkIns.progress', { reached, total })}
                />
              }
            >
              {itemsOf(data).map(patient => (
                <WalkIn key={patient.id} recallId={recall.id} patient={patient} />
              ))}
              {walkIns.hasNextPage && (
                <Button kind="link" label={t('common.loadMore')} onPress={walkIns.fetchNextPage} />
              )}
            </FigureGroup>
          )
        );
      }}
    </QueryView>
  );
};

export default RecallWalkIns;

import { useTranslation } from 'react-i18next';
import { useWitnessesQuery } from '../../../../api/register';
import { Banner, Field, Panes, QueryView, SelectInput } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';

/** Fills a form's `approval` with the colleague who witnesses, and their PIN. */
const ColleagueFields = () => {
  const { t } = useTranslation();

  return (
    <QueryView quiet query={useWitnessesQuery(useWorkspace().branch.id)}>
      {colleagues =>
        colleagues.length > 0 ? (
          <Panes compact>
            <Field
              name="approval.membershipId"
              as={SelectInput}
              label={t('register.colleague')}
              options={colleagues.map(({ id, name, role }) => ({
                value: id,
                label: name,
                hint: t(`terms.role.${role}`),
              }))}
            />
            <Field
              submits
              selectTextOnFocus
              name="approval.pin"
              kind="pin"
              label={t('register.colleaguePin')}
            />
          </Panes>
        ) : (
          <Banner tone="caution" message={t('register.noColleague')} />
        )
      }
    </QueryView>
  );
};

export default ColleagueFields;

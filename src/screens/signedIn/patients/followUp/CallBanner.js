import { useTranslation } from 'react-i18next';
import { Banner, Text } from '../../../../components';
import { REASON_LOOKS, useReasonWords } from './useReasonWords';

const CallBanner = ({ row: { phone, reasons, details } }) => {
  const { t } = useTranslation();
  const describe = useReasonWords();
  const { tone } = REASON_LOOKS[reasons[0]];

  return (
    <Banner
      tone={tone}
      icon="phone"
      title={t(phone ? 'followUp.call' : 'followUp.noPhone', { phone })}
    >
      {details.map(detail => (
        <Text key={detail.key} tone={tone}>
          {describe(detail)}
        </Text>
      ))}
    </Banner>
  );
};

export default CallBanner;

import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { radii, space, tones } from '../../styles/theme';
import Icon from '../display/Icon';
import Text from '../display/Text';
import Column from '../layout/Column';
import Row from '../layout/Row';

const ICONS = { good: 'check-circle', caution: 'alert', danger: 'alert-circle' };

const Banner = ({
  tone = 'info',
  icon = ICONS[tone] ?? 'information',
  title,
  message,
  action,
  children,
}) => {
  const { scaled } = useLayout();
  useAnnouncement(tone === 'danger' && [title, message].filter(Boolean).join('. '));

  return (
    <Row
      wrap
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: tones[tone].tint }]}
    >
      <Row style={[styles.body, { flexBasis: scaled(250) }]}>
        <Icon name={icon} tone={tone} />
        <Column grow gap={0.5}>
          {title && (
            <Text bold tone={tone}>
              {title}
            </Text>
          )}
          {message && <Text tone={tone}>{message}</Text>}
          {children}
        </Column>
      </Row>
      {action}
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: { padding: space(3), borderRadius: radii.card },
  body: { flexGrow: 1, maxWidth: '100%' },
});

export default Banner;

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { colors, radii, space } from '../../../../styles/theme';

const MessageBubble = ({ message }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { profile, membership } = useWorkspace();
  const isMine = message.senderId === profile.id && message.fromStaff === Boolean(membership);

  return (
    <Column accessible gap={1} padding={3} style={[styles.bubble, isMine && styles.mine]}>
      <Text variant="secondary">
        {isMine ? t('messaging.you') : message.senderName} · {format.recent(message.at)}
      </Text>
      <Text selectable>{message.body}</Text>
    </Column>
  );
};

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '85%',
    marginVertical: space(1),
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  mine: { alignSelf: 'flex-end', backgroundColor: colors.brandTint },
});

export default MessageBubble;

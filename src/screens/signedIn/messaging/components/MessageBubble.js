import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { colors, radii, space } from '../../../../styles/theme';

const MessageBubble = ({ message, thread }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { profile, membership } = useWorkspace();
  const isFromMySide = message.fromStaff === Boolean(membership);
  const isMine = isFromMySide && message.senderId === profile.id;
  const isOutgoing = thread.branchId ? isFromMySide : isMine;

  return (
    <Column accessible gap={1} padding={3} style={[styles.bubble, isOutgoing && styles.outgoing]}>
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
  outgoing: { alignSelf: 'flex-end', backgroundColor: colors.brandTint },
});

export default MessageBubble;

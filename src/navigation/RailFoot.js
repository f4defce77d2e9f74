import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Column, IconButton, Text } from '../components';
import { useLayout } from '../hooks/useLayout';
import { useWorkspace } from '../hooks/useWorkspace';
import { locked } from '../redux/slices/idleLockSlice';
import { space, TOUCH_TARGET } from '../styles/theme';
import RailItem from './RailItem';

/** Who is signed in, which leads to their `account`, and the lock. */
const RailFoot = ({ account, count, style }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isWide } = useLayout();
  const { profile, membership } = useWorkspace();
  const role = t(`terms.role.${membership.role}`);

  return (
    <View style={[styles.foot, isWide ? styles.abreast : style]}>
      <Column role="tablist" grow={isWide}>
        <RailItem
          item={account}
          count={count}
          hint={`${profile.fullName}, ${role}`}
          style={isWide && styles.person}
        >
          <Column grow gap={0}>
            <Text variant="secondary" tone="plain" bold numberOfLines={2}>
              {profile.fullName}
            </Text>
            <Text variant="secondary" tone="plain">
              {role}
            </Text>
          </Column>
        </RailItem>
      </Column>
      <IconButton icon="lock-outline" label={t('common.lock')} onPress={() => dispatch(locked())} />
    </View>
  );
};

const styles = StyleSheet.create({
  foot: { alignItems: 'center', paddingVertical: space(1) },
  abreast: { flexDirection: 'row', paddingLeft: space(3), paddingRight: space(1) },
  person: { minHeight: TOUCH_TARGET, maxHeight: 3 * TOUCH_TARGET, paddingRight: 0 },
});

export default RailFoot;

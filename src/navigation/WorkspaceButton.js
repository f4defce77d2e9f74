import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Column, Icon, Logo, Text, Touchable } from '../components';
import { useWorkspace } from '../hooks/useWorkspace';
import { workspaceLeft } from '../redux/slices/workspaceSlice';
import { colors, radii, space, TOUCH_TARGET } from '../styles/theme';

const WorkspaceButton = ({ showsName }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { tenant, branch } = useWorkspace();

  return (
    <Touchable
      label={t('workspaces.switch')}
      onPress={() => dispatch(workspaceLeft())}
      style={styles.button}
    >
      <Logo size={28} />
      {showsName && (
        <>
          <Column grow gap={0}>
            <Text variant="secondary" tone="plain" bold numberOfLines={2}>
              {tenant.name}
            </Text>
            <Text variant="secondary" numberOfLines={2}>
              {branch.name}
            </Text>
          </Column>
          <Icon name="unfold-more-horizontal" size={20} />
        </>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    gap: space(1),
    paddingHorizontal: space(1.5),
    paddingVertical: space(2),
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});

export default memo(WorkspaceButton);

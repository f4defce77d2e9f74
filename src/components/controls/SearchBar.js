import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIdleLock } from '../../hooks/useIdleLock';
import { useLayout } from '../../hooks/useLayout';
import { colors, radii, space, TOUCH_TARGET, typography } from '../../styles/theme';
import Icon from '../display/Icon';
import Row from '../layout/Row';
import BareInput from './BareInput';
import IconButton from './IconButton';

/** The search row above a list. Children, such as a filter button, sit at its right. */
const SearchBar = ({ label, value, onChange, children, ...props }) => {
  const { t } = useTranslation();
  const { isLocked } = useIdleLock();
  const [hasFocus, setFocus] = useState(false);
  const isTight = useLayout().isPhone && Boolean(children);

  return (
    <Row>
      <Row grow style={[styles.box, hasFocus && styles.focused]}>
        <Icon name="magnify" tone="muted" />
        <BareInput
          // Mounting anew gives an `autoFocus` bar back to the scanner after the lock.
          key={isLocked}
          role="searchbox"
          aria-label={label}
          placeholder={isTight ? t('common.search') : label}
          placeholderTextColor={colors.muted}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocus(true)}
          onBlur={() => setFocus(false)}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={200}
          style={styles.input}
          {...props}
        />
        {value !== '' && (
          <IconButton
            icon="close"
            tone="muted"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )}
      </Row>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  box: {
    paddingLeft: space(3),
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brandText },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

export default SearchBar;

import { Fragment } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { colors, space } from '../styles/theme';
import RailFoot from './RailFoot';
import RailItem from './RailItem';
import { useSectionCounts } from './useSectionCounts';
import WorkspaceButton from './WorkspaceButton';

/** The staff menu. Its items scroll between a head and a foot that stay, and in portrait it shrinks to icons. */
const Rail = ({ items }) => {
  const counts = useSectionCounts();
  const { isWide, isPhone } = useLayout();
  const sides = { paddingHorizontal: space(isPhone ? 1 : 3) };
  const account = items.find(item => item.name === 'Account');
  const listed = items.filter(item => item !== account);

  return (
    <SafeAreaView edges={['top']} style={[styles.rail, isWide && styles.wide]}>
      <View style={[styles.head, sides]}>
        <WorkspaceButton showsName={isWide} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.filling}>
        <View role="tablist" aria-orientation="vertical" style={[styles.filling, sides]}>
          {listed.map((item, index) => (
            <Fragment key={item.name}>
              {index > 0 && item.group !== listed[index - 1].group && <View style={styles.line} />}
              <RailItem item={item} count={counts[item.name]} />
            </Fragment>
          ))}
        </View>
      </ScrollView>
      <RailFoot account={account} count={counts.Account} style={sides} />
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  rail: { backgroundColor: colors.rail },
  wide: { width: 216 },
  head: { paddingTop: space(2), paddingBottom: space(1.5) },
  filling: { flexGrow: 1 },
  line: {
    height: 1,
    marginHorizontal: space(3),
    marginVertical: space(1),
    backgroundColor: colors.text,
    opacity: 0.15,
  },
});

export default Rail;

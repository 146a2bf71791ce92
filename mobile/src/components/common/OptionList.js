import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space, TOUCH_TARGET } from '../../utils/theme';
import AppText from './AppText';
import Pill from './Pill';
import Row, { Fill } from './Row';
import SearchBox from './SearchBox';

const renderOption = ({ label, detail, tag }) => (
  <Row role="button" style={styles.option}>
    <Fill>
      <AppText variant="field">{label}</AppText>
      {detail ? <AppText variant="caption">{detail}</AppText> : null}
    </Fill>
    {tag ? <Pill {...tag} /> : null}
  </Row>
);

const nothing = () => null;

/** The open face of a picker. It exists only while open, so closed pickers cost a form nothing. */
const OptionList = ({ label, value, options, searchLabel, onChoose, onClose }) => {
  const dropdown = useRef(null);
  const [query, setQuery] = useState('');
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  // The library writes an index into each option.
  const data = useMemo(() => options(query).map((option) => ({ ...option })), [options, query]);
  useEffect(() => dropdown.current.open(), []);

  return (
    <Dropdown
      ref={dropdown}
      mode="modal"
      data={data}
      value={value}
      labelField="label"
      valueField="value"
      placeholder=""
      autoScroll={false}
      inverted={false}
      search={Boolean(searchLabel)}
      renderInputSearch={() => (
        <SearchBox label={searchLabel} value={query} onChange={setQuery} style={styles.search} />
      )}
      renderItem={renderOption}
      renderRightIcon={nothing}
      flatListProps={{
        accessibilityLabel: label,
        role: 'group',
        initialNumToRender: 8,
        windowSize: 3,
        ListEmptyComponent: (
          <AppText variant="meta" style={styles.option}>
            Nothing matches.
          </AppText>
        ),
      }}
      onChange={onChoose}
      onBlur={onClose}
      activeColor={colors.accentFill}
      backgroundColor={colors.scrim}
      style={styles.anchor}
      // A list with a search box sits at the top, clear of the keyboard.
      containerStyle={[
        styles.list,
        { width: width - 2 * space.page },
        searchLabel && [styles.searchable, { marginTop: top }],
      ]}
    />
  );
};

const styles = StyleSheet.create({
  anchor: { position: 'absolute', inset: 0, opacity: 0 },
  list: {
    maxWidth: 480,
    maxHeight: '70%',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  searchable: { maxHeight: '55%', marginBottom: 'auto' },
  search: { margin: space.cards },
  option: {
    minHeight: TOUCH_TARGET + 4,
    paddingHorizontal: space.page,
    paddingVertical: space.small,
  },
});

export default OptionList;

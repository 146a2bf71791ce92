import { StyleSheet, Text } from 'react-native';
import { type } from '../../utils/theme';

const HEADINGS = ['title', 'section'];

const AppText = ({ variant = 'body', color, style, ...rest }) => (
  <Text
    role={HEADINGS.includes(variant) ? 'heading' : undefined}
    aria-level={HEADINGS.includes(variant) ? 2 : undefined}
    style={[styles[variant], color && { color }, style]}
    {...rest}
  />
);

const styles = StyleSheet.create({ ...type });

export default AppText;

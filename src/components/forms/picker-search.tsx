import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { Text } from '../text/text';
import { Input, type InputProps } from './field';

export const SearchInput = ({ label = 'Search', ...rest }: Partial<InputProps>) => (
  <Input label={label} placeholder={label} icon="search" {...rest} />
);

/** In place of a list's rows. */
export const NothingFound = ({ children = 'Nothing matches. Try other letters.' }: { children?: string }) => (
  <Text tone="soft" centered style={styles.nothing}>
    {children}
  </Text>
);

const styles = StyleSheet.create({ nothing: { padding: space.lg } });

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { Picture } from './Picture';

/** The small picture that leads a `Row`. */
export function Thumb({ url }: { url: string | null | undefined }): ReactNode {
  return <Picture url={url} style={styles.thumb} />;
}

const styles = StyleSheet.create({ thumb: { width: 60, height: 48, borderRadius: space.sm } });

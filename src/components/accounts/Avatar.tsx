import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '../../../domain/accounts/profile';
import { colors, radii, tints } from '../../constants/theme';
import { Picture } from '../media/Picture';
import { Txt } from '../ui';

const TONES = ['accent', 'good', 'caution', 'bad'] as const;

export interface AvatarProps {
  rider: Pick<Profile, 'displayName' | 'avatarUrl'> | null | undefined;
  size?: number;
}

export function Avatar({ rider, size = 36 }: AvatarProps): ReactNode {
  const disc = [styles.disc, { width: size, height: size }];
  if (rider?.avatarUrl) return <Picture url={rider.avatarUrl} style={disc} />;

  const [initial] = rider?.displayName.toUpperCase() ?? '';
  const tone = initial ? (TONES[(initial.codePointAt(0) ?? 0) % TONES.length] ?? 'accent') : 'soft';
  return (
    <View aria-hidden style={[disc, { backgroundColor: tints[tone] }]}>
      {initial ? (
        <Txt kind={size > 48 ? 'heading' : 'label'} ink={tone} allowFontScaling={false}>
          {initial}
        </Txt>
      ) : (
        <UserRound size={size / 2} color={colors.soft} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});

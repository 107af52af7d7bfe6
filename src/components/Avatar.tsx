import { View } from 'react-native';
import { primaryTone, tones } from '../theme';
import { IconDisc, useDiscStyle, type DiscSize } from './IconDisc';
import { Text } from './Text';

export const entityIcons = {
  person: 'account-outline',
  project: 'flag-outline',
  organization: 'domain',
} as const;

const textVariantBySize = {
  xs: 'badge',
  sm: 'badge',
  md: 'calloutStrong',
  lg: 'title',
} as const;

function getInitials(name: string, maxCount: number): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, maxCount)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

type Props = {
  name: string;
  /** Absent for the account's own avatar. */
  kind?: keyof typeof entityIcons;
  size?: DiscSize;
};

/** Initials for a person or the account; the kind's icon for a project or an organisation. */
export function Avatar({ name, kind, size = 'md' }: Props) {
  const { foreground, fill } = kind ? tones[kind] : primaryTone;
  const discStyle = useDiscStyle(fill, size);
  if (kind === 'project' || kind === 'organization') {
    return <IconDisc icon={entityIcons[kind]} tone={kind} size={size} />;
  }
  return (
    <View aria-hidden style={discStyle}>
      <Text
        variant={textVariantBySize[size]}
        color={foreground}
        allowFontScaling={false}
      >
        {getInitials(name, size === 'xs' ? 1 : 2)}
      </Text>
    </View>
  );
}

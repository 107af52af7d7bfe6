import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LimitKind } from '../../api';
import { BrandMark, Text } from '../../components';
import { useUser } from '../../store';
import { createStyleHook } from '../../theme';

export function PaywallHeadline({ limit }: { limit?: LimitKind }) {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const { plan } = useUser();
  let [title, help]: string[] = [t('paywall.headline'), t('paywall.help')];
  if (plan === 'unlimited') {
    [title, help] = [t('paywall.topHeadline'), t('paywall.topHelp')];
  } else if (limit) {
    [title, help] = [
      t(`paywall.limitHeadline.${limit}`),
      t('paywall.limitHelp'),
    ];
  }
  return (
    <View style={styles.headline}>
      <BrandMark size="md" />
      <Text role="heading" variant="title" color="heading" align="center">
        {title}
      </Text>
      <Text variant="callout" color="muted" align="center">
        {help}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  headline: { alignItems: 'center', gap: spacing.sm },
}));

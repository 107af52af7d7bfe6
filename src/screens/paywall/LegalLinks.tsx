import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components';
import { usePlatform } from '../../platform';
import { createStyleHook } from '../../theme';
import { showRequestError } from '../settings/requestErrors';

const URL_NAMES = ['termsUrl', 'privacyUrl'] as const;

/** App review requires both links beside a subscription offer. */
export function LegalLinks() {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const { configuration, links } = usePlatform();
  return (
    <View style={styles.links}>
      {URL_NAMES.map(name => (
        <Button
          key={name}
          isCompact
          variant="plain"
          label={t(`paywall.${name}`)}
          onPress={() =>
            links.openUrl(configuration[name]).catch(showRequestError)
          }
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));

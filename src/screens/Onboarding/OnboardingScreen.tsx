import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {CurrencyRow} from '@components/organisms/CurrencyRow';
import {ScreenFooter} from '@components/templates/ScreenFooter';
import {useDependencies} from '@context/dependencies';
import {useTheme} from '@context/theme';
import type {RootScreenProps} from '@navigation/routes';
import {ClassifyIllustration} from './partials/ClassifyIllustration';
import {OnboardingPage} from './partials/OnboardingPage';
import {PageDots} from './partials/PageDots';
import {PrivacyIllustration} from './partials/PrivacyIllustration';
import {ZonesIllustration} from './partials/ZonesIllustration';
import {useOnboarding} from './useOnboarding';

const PAGE_COUNT = 3;

export function OnboardingScreen({navigation}: RootScreenProps<'Onboarding'>) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {Pager} = useDependencies();
  const {bottom} = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const onboarding = useOnboarding();
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === PAGE_COUNT - 1;

  return (
    <View
      style={[
        styles.screen,
        {backgroundColor: colors.background, paddingBottom: bottom},
      ]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Pager pageIndex={pageIndex} onPageChange={setPageIndex}>
        <OnboardingPage
          key="manual"
          isCurrent={pageIndex === 0}
          illustration={<PrivacyIllustration />}
          title={t('onboarding.manual.title')}
          message={t('onboarding.manual.message')}
        />
        <OnboardingPage
          key="classify"
          isCurrent={pageIndex === 1}
          illustration={<ClassifyIllustration />}
          title={t('onboarding.classify.title')}
          message={t('onboarding.classify.message')}
        />
        <OnboardingPage
          key="zones"
          isCurrent={isLastPage}
          illustration={<ZonesIllustration />}
          title={t('onboarding.zones.title')}
          message={t('onboarding.zones.message')}>
          <Card isList>
            <CurrencyRow
              currency={onboarding.currency}
              onChange={onboarding.setCurrency}
            />
            <SwitchRow
              icon="bell-outline"
              title={t('onboarding.allowReminders')}
              value={onboarding.allowReminders}
              onChange={onboarding.setAllowReminders}
            />
          </Card>
        </OnboardingPage>
      </Pager>
      <ScreenFooter error={onboarding.saveError}>
        <PageDots pageIndex={pageIndex} pageCount={PAGE_COUNT} />
        <Button
          label={isLastPage ? t('onboarding.start') : t('onboarding.next')}
          isBusy={onboarding.isSaving}
          onPress={
            isLastPage
              ? onboarding.finishOnboarding
              : () => setPageIndex(pageIndex + 1)
          }
        />
        <Button
          variant="link"
          size="compact"
          label={t('onboarding.restore')}
          onPress={() => navigation.navigate('BackupImport')}
        />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});

import { LANGUAGES } from '@hk-life-q/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckRow, RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { ACCENTS, type Accent } from '@/lib/theme/palette';
import { buildTheme, useTheme } from '@/lib/theme/theme';
import { changeSettings, useSettingsStore } from '@/stores/settings-store';

type SwatchProps = { accent: Accent };

function Swatch({ accent }: SwatchProps) {
  const { colors } = buildTheme(accent, useTheme().scheme);
  return (
    <View
      className="h-8 w-8 rounded-full border-[6px]"
      style={{
        backgroundColor: colors.primary,
        borderColor: colors['accent-disc'],
      }}
    />
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  return (
    <Screen>
      <RowGroup role="radiogroup" title={t('more.language')}>
        {[null, ...LANGUAGES].map(language => (
          <CheckRow
            key={language ?? 'device'}
            label={t(
              language ? `more.languages.${language}` : 'more.followDevice',
            )}
            checked={language === settings.language}
            onPress={() => changeSettings({ language })}
          />
        ))}
      </RowGroup>
      <RowGroup
        role="radiogroup"
        title={t('more.accent')}
        note={t('more.accentNote')}
      >
        {ACCENTS.map(accent => (
          <CheckRow
            key={accent}
            label={t(`more.accents.${accent}`)}
            leading={<Swatch accent={accent} />}
            checked={accent === settings.accent}
            onPress={() => changeSettings({ accent })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

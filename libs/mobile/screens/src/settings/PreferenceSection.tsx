import type { Account } from '@liasse/api-client';
import {
  appearancePreference,
  languagePreference,
  useStoredValue,
  useTranslation,
} from '@liasse/core';
import { fullNameSchema, useUpdateAccount } from '@liasse/features';
import { Card, ListRow, OptionSheet, Section, TextPromptSheet } from '@liasse/ui';
import { useState, type ReactElement } from 'react';

const LANGUAGES = ['system', 'fr', 'en'] as const;
const APPEARANCES = [
  { value: 'system', icon: 'sun-moon' },
  { value: 'light', icon: 'sun' },
  { value: 'dark', icon: 'moon' },
] as const;

export function PreferenceSection({ account }: { account: Account | undefined }): ReactElement {
  const { t } = useTranslation();
  const updateAccount = useUpdateAccount();
  const [language, setLanguage] = useStoredValue(languagePreference);
  const [appearance, setAppearance] = useStoredValue(appearancePreference);
  const [openSheet, setOpenSheet] = useState<'name' | 'language' | 'appearance'>();
  const sheetProps = { onClose: () => setOpenSheet(undefined), closeLabel: t('common.close') };

  function saveName(fullName: string): void {
    updateAccount({ fullName });
    setOpenSheet(undefined);
  }

  return (
    <Section title={t('settings.preferences')}>
      <Card>
        {account && (
          <ListRow
            chevron
            icon="user"
            title={t('settings.name.title')}
            value={account.fullName || t('settings.name.empty')}
            onPress={() => setOpenSheet('name')}
          />
        )}
        <ListRow
          chevron
          icon="languages"
          title={t('settings.language.title')}
          value={t(`settings.language.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          chevron
          icon="sun-moon"
          title={t('settings.appearance.title')}
          value={t(`settings.appearance.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
      </Card>
      <TextPromptSheet
        {...sheetProps}
        visible={openSheet === 'name'}
        title={t('settings.name.title')}
        message={t('settings.name.message')}
        field={{
          label: t('settings.name.label'),
          autoComplete: 'name',
          autoCapitalize: 'words',
          maxLength: fullNameSchema.maxLength ?? undefined,
        }}
        initialValue={account?.fullName ?? ''}
        allowEmpty
        submitLabel={t('common.save')}
        onSubmit={saveName}
      />
      <OptionSheet
        {...sheetProps}
        visible={openSheet === 'language'}
        title={t('settings.language.title')}
        subtitle={t('settings.language.message')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
        value={language}
        onSelect={setLanguage}
      />
      <OptionSheet
        {...sheetProps}
        visible={openSheet === 'appearance'}
        title={t('settings.appearance.title')}
        options={APPEARANCES.map((option) => ({
          ...option,
          label: t(`settings.appearance.${option.value}`),
        }))}
        value={appearance}
        onSelect={setAppearance}
      />
    </Section>
  );
}

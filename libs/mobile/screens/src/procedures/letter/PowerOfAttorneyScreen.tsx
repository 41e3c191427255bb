import type { Procedure } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { extractTownFromAddress, powerOfAttorneySchema, useEditProcedure } from '@liasse/features';
import { Button, Field, Screen, SegmentedControl, Stack, Text } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/types';
import { FormTextField, useFormField, useZodForm } from '../../shared/form';
import { useBackAction } from '../../shared/useBackAction';
import { useDiscardGuard } from '../../shared/useDiscardGuard';
import { ProcedureLoader } from '../ProcedureLoader';

export function PowerOfAttorneyScreen({ route }: ScreenProps<'PowerOfAttorney'>): ReactElement {
  return (
    <ProcedureLoader procedureId={route.params.procedureId}>
      {(procedure) => <PowerOfAttorneyForm procedure={procedure} />}
    </ProcedureLoader>
  );
}

function PowerOfAttorneyForm({ procedure }: { procedure: Procedure }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const editProcedure = useEditProcedure();
  const form = useZodForm(powerOfAttorneySchema, { ...procedure.form });
  const itemKind = useFormField({ control: form.control, name: 'itemKind' });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit((values) => {
    editProcedure(procedure, { type: 'update', changes: { form: values } });
    allowLeaving();
    navigation.goBack();
  });

  function suggestTown(address: string): void {
    if (form.getFieldState('town').isTouched || procedure.form?.town) return;
    const shouldValidate = form.formState.isSubmitted;
    form.setValue('town', extractTownFromAddress(address), { shouldValidate });
  }

  return (
    <Screen
      title={t('procedures.letter.title')}
      back={useBackAction()}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <Stack gap="lg">
        <Text variant="small" color="textMuted">
          {t('procedures.letter.message')}
        </Text>
        <FormTextField
          control={form.control}
          name="principalName"
          label={t('procedures.letter.principalName')}
          autoComplete="name"
          autoCapitalize="words"
          onNext={() => form.setFocus('principalAddress')}
        />
        <FormTextField
          control={form.control}
          name="principalAddress"
          label={t('procedures.letter.principalAddress')}
          autoComplete="street-address"
          multiline
          onChange={({ nativeEvent }) => suggestTown(nativeEvent.text)}
        />
        <FormTextField
          control={form.control}
          name="proxyName"
          label={t('procedures.letter.proxyName')}
          autoComplete="off"
          autoCapitalize="words"
          onNext={() => form.setFocus('trackingNumber')}
        />
        <Field label={t('procedures.letter.itemKind')}>
          <SegmentedControl
            label={t('procedures.letter.itemKind')}
            options={[
              { value: 'letter', label: t('procedures.letter.letter') },
              { value: 'parcel', label: t('procedures.letter.parcel') },
            ]}
            value={itemKind.value}
            onChange={itemKind.onChange}
          />
        </Field>
        <FormTextField
          control={form.control}
          name="trackingNumber"
          label={t('procedures.letter.trackingNumber')}
          hint={t('procedures.letter.trackingHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          onNext={() => form.setFocus('town')}
        />
        <FormTextField
          control={form.control}
          name="town"
          label={t('procedures.letter.town')}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={() => void submitForm()}
        />
      </Stack>
      {discardSheet}
    </Screen>
  );
}

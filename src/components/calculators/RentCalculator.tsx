import {
  formatAmount,
  readAmount,
  readIncome,
  usualAgentFee,
} from '@hk-life-q/rules';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';

import { AmountField } from './AmountField';
import { RentResults, type RentForm } from './RentResults';

export function RentCalculator() {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useForm<RentForm>({
    mode: 'onTouched',
    defaultValues: { income: '', rent: '', agentFee: '' },
  });
  const [feeEdited, setFeeEdited] = useState(false);
  const money = { control, prefix: t('calculators.currency') };

  function followRent(): void {
    const rent = readAmount(getValues('rent')).amount;
    setValue('agentFee', rent ? formatAmount(usualAgentFee(rent)) : '', {
      shouldValidate: true,
    });
    setFeeEdited(false);
  }

  return (
    <View className="gap-4">
      <AmountField
        {...money}
        name="income"
        label={t('calculators.rent.income')}
        read={readIncome}
      />
      <AmountField
        {...money}
        name="rent"
        label={t('calculators.rent.rent')}
        onChangeText={feeEdited ? undefined : followRent}
      />
      <AmountField
        {...money}
        name="agentFee"
        label={t('calculators.rent.agentFee')}
        hint={t(`calculators.rent.${feeEdited ? 'feeEdited' : 'feeFollows'}`)}
        onChangeText={() => setFeeEdited(true)}
        trailing={
          feeEdited && (
            <IconButton
              icon={RotateCcw}
              label={t('calculators.rent.resetFee')}
              className="-mr-3"
              onPress={followRent}
            />
          )
        }
      />
      <RentResults control={control} />
    </View>
  );
}

import { CATEGORIES, type Category } from '@hk-life-q/rules';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useLayoutEffect, useRef, useState, type Ref } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Icon, IconDisc } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useWriterCount } from '@/hooks/ask/use-writer-count';
import type { DraftContent } from '@/lib/drafts/draft';
import { CATEGORY_LOOK } from '@/lib/theme/category-look';
import { useColors } from '@/lib/theme/theme';

type CategoryTileProps = {
  category: Category;
  isChosen: boolean;
  isAlone: boolean;
  disabled: boolean;
  onPress: () => void;
  ref?: Ref<View>;
};

function CategoryTile({
  category,
  isChosen,
  isAlone,
  ...props
}: CategoryTileProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon, tone } = CATEGORY_LOOK[category];
  const name = t(`categories.name.${category}`);
  const example = t(`ask.examples.${category}`);
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${name}: ${example}`}
      className="grow basis-2/5 flex-row items-center gap-2 rounded-tile border-2 p-2"
      style={{
        backgroundColor: colors[`${tone}-soft`],
        borderColor:
          colors[isChosen && !isAlone ? tone : (`${tone}-soft` as const)],
      }}
      {...props}
    >
      <IconDisc icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="label" color={tone}>
          {isAlone ? name : t(`categories.short.${category}`)}
        </Text>
        <Text className="text-xs">{example}</Text>
      </View>
      {isAlone && <Icon as={CircleCheck} color={tone} />}
    </Touchable>
  );
}

type CategoryFieldProps = {
  control: Control<DraftContent>;
  isFixed: boolean;
  /** Brings the choices into view, as focus alone does not on a phone. */
  onMissing: () => void;
};

/** Eight choices, which fold away once one is made, to leave the screen to the words. */
export function CategoryField({
  control,
  isFixed,
  onMissing,
}: CategoryFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'category',
    rules: { required: t('ask.category.required') },
  });
  const { value: chosen, ref: register, onChange } = field;
  const writers = useWriterCount(chosen);
  const firstTile = useRef<View>(null);
  const [isChanging, setIsChanging] = useState(false);
  const shown = chosen && !isChanging ? [chosen] : CATEGORIES;
  const isFolded = shown.length === 1;

  useLayoutEffect(() => {
    register({
      focus: () => {
        firstTile.current?.focus();
        onMissing();
      },
    });
  });

  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between">
        <Text variant="label" aria-hidden>
          {t('ask.category.label')}
        </Text>
        {chosen && !isFixed && (
          <Button
            variant="ghost"
            size="sm"
            className="-my-2 -mr-3"
            label={t(isFolded ? 'ask.category.change' : 'common.cancel')}
            onPress={() => setIsChanging(isFolded)}
          />
        )}
      </View>
      <FieldError message={fieldState.error?.message} />
      <View
        role="radiogroup"
        aria-label={t('ask.category.label')}
        className="flex-row flex-wrap gap-2"
      >
        {shown.map((category, index) => (
          <CategoryTile
            key={category}
            ref={index === 0 ? firstTile : undefined}
            category={category}
            isChosen={category === chosen}
            isAlone={isFolded}
            disabled={isFixed}
            onPress={() => {
              onChange(category);
              setIsChanging(isFolded);
            }}
          />
        ))}
      </View>
      {isFixed && <Text variant="caption">{t('ask.category.fixed')}</Text>}
      {!isFixed && writers !== undefined && (
        <Text
          variant="caption"
          aria-live="polite"
          color={writers === 0 ? 'amber' : undefined}
        >
          {writers === 0
            ? t('ask.category.noWriters')
            : t('ask.category.writers', { count: writers })}
        </Text>
      )}
    </View>
  );
}

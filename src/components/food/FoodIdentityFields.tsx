import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { suggestFoodEmoji } from '../../domain/food/foodEmoji';
import type { FoodFormValues } from '../../domain/food/foodForm';
import { FormField } from '../ui/FormField';
import { PressableScale } from '../ui/PressableScale';
import { EmojiTile, IconTile } from '../ui/Tile';
import { EmojiSheet } from './EmojiSheet';
import { FieldAccessory } from './FieldAccessory';

const DESCRIPTION_MAX_LENGTH = 200;

/** The emoji, name and description of the enclosing food form. */
export function FoodIdentityFields({ hasAutoFocus }: { hasAutoFocus: boolean }): ReactNode {
  const { control, setValue, setFocus } = useFormContext<FoodFormValues>();
  const [name, chosenEmoji] = useWatch({ control, name: ['name', 'emoji'] });
  const [isEmojiSheetOpen, setIsEmojiSheetOpen] = useState(false);
  const emoji = chosenEmoji ?? suggestFoodEmoji(name);
  return (
    <>
      <View style={styles.row}>
        <FieldAccessory>
          <PressableScale aria-label="Choose an icon" onPress={() => setIsEmojiSheetOpen(true)}>
            <EmojiTile emoji={emoji} size={52} />
            <View style={styles.editBadge}>
              <IconTile icon="pencil" size={20} background="primary" foreground="onPrimary" />
            </View>
          </PressableScale>
        </FieldAccessory>
        <FormField
          control={control}
          name="name"
          label="Name"
          placeholder="e.g. Lentil soup"
          autoFocus={hasAutoFocus}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('nutrients.kcal')}
          style={styles.name}
        />
      </View>
      <FormField
        control={control}
        name="description"
        label="Brand or note (optional)"
        placeholder="e.g. Homemade"
        maxLength={DESCRIPTION_MAX_LENGTH}
      />
      {isEmojiSheetOpen && (
        <EmojiSheet
          selectedEmoji={emoji}
          onSelect={(nextEmoji) => setValue('emoji', nextEmoji, { shouldDirty: true })}
          onClose={() => setIsEmojiSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  editBadge: { position: 'absolute', right: -3, bottom: -3 },
  name: { flex: 1 },
});

import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../shared/theme';
import { Chip, FieldMessage, Text, TextField } from '../../../shared/ui';
import { NEW_GROUP_ID } from '../homeForm';
import { sortNaturally } from '../naturalSort';

export function GroupPicker({ form, groups }) {
  const { t } = useTranslation('homes');
  const options = [
    { id: null, name: t('noGroup') },
    ...sortNaturally(groups, 'name'),
    { id: NEW_GROUP_ID, name: t('form.newGroup'), icon: PlusIcon },
  ];

  return (
    <>
      <View>
        <Text variant="label">{t('fields.groupName')}</Text>
        <View role="group" aria-label={t('fields.groupName')} style={styles.options}>
          {options.map(({ id, name, icon }) => (
            <Chip
              key={id ?? 'none'}
              label={name}
              icon={icon}
              selected={form.values.groupId === id}
              onPress={() => form.setValue('groupId', id)}
            />
          ))}
        </View>
        <FieldMessage error={form.errors.groupId} />
      </View>
      {form.values.groupId === NEW_GROUP_ID ? (
        <TextField
          autoFocus
          label={t('form.newGroupName')}
          autoComplete="off"
          {...form.getFieldProps('newGroupName', 'peakKWp')}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

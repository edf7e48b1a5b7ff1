import {ConfirmDialog, FormField} from '@components/common';
import {zodResolver} from '@hookform/resolvers/zod';
import {PROJECT_LIMITS} from '@loopling/contract';
import {projectNameSchema} from '@utils/projectForm';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

interface Props {
  name: string;
  onRename(name: string): void;
  onClose(): void;
}

export function RenameDialog({name, onRename, onClose}: Props) {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(projectNameSchema),
    defaultValues: {name},
  });
  const save = () => void handleSubmit(values => onRename(values.name))();
  const limit = PROJECT_LIMITS.name;
  return (
    <ConfirmDialog
      title={t('projects.renameTitle')}
      confirm={{label: t('common.save'), onPress: save}}
      onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label={t('projects.name')}
        limit={limit}
        invalid={t('projects.nameInvalid', {limit})}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={save}
      />
    </ConfirmDialog>
  );
}

import { useQueryClient } from '@tanstack/react-query';
import { BioSchema, DisplayNameSchema, USER_LIMITS } from '@workout/core/model/user';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { useAccount, useAppData } from '../../data/app-data';
import { toDataUri, uploadImage } from '../../data/uploads';
import { saveUser, useUser } from '../../data/user';
import type { PreparedImage } from '../../device/device';
import { Button } from '../../ui/button';
import { FormField } from '../../ui/form-field';
import { Picture } from '../../ui/graphics';
import { useLocale } from '../../ui/locale';
import { goBack } from '../../ui/navigation';
import { FormScreen, useServerForm } from '../../ui/server-form';
import { NotFoundScreen } from '../../ui/states';
import { layout } from '../../ui/theme';
import { useFormExit } from '../drafts/use-leave-guard';
import { Avatar } from '../images/avatar';
import { usePickPhoto } from '../images/use-pick-photo';
import { DisplayNameField } from '../sign-in/account-fields';

const ProfileFormSchema = v.object({ displayName: DisplayNameSchema, bio: BioSchema });

export function EditProfileScreen(): ReactNode {
  const data = useAppData();
  const account = useAccount();
  const user = useUser();
  const queryClient = useQueryClient();
  const { formatMessage } = useLocale();
  // Undefined keeps the avatar, and null removes it.
  const [newAvatar, setNewAvatar] = useState<PreparedImage | null>();
  const pickPhoto = usePickPhoto(setNewAvatar);
  const form = useServerForm({
    schema: ProfileFormSchema,
    defaultValues: { displayName: user?.displayName, bio: user?.bio },
    async sendValues(values) {
      if (!account) return;
      const avatarKey = newAvatar && (await uploadImage(data.device, account, newAvatar));
      await saveUser(data, await account.callApi('updateProfile', { ...values, avatarKey }));
      void queryClient.invalidateQueries();
      finishForm();
    },
  });
  const { isDirty } = useFormState({ control: form.methods.control });
  const { finishForm } = useFormExit(isDirty || newAvatar !== undefined, goBack);
  if (!user) return <NotFoundScreen />;

  const avatarUrl = newAvatar === null ? null : user.avatarUrl;
  return (
    <FormScreen
      form={form}
      title={formatMessage('profile.edit')}
      message={formatMessage('profile.isPublic')}
      submitLabel={formatMessage('common.save')}
    >
      <View style={styles.avatarRow}>
        <Avatar member={{ ...user, avatarUrl }} size={80}>
          {newAvatar && <Picture uri={toDataUri(newAvatar)} />}
        </Avatar>
        <Button variant="link" label={formatMessage('image.choose')} onPress={() => pickPhoto('library')} />
        {(newAvatar ?? avatarUrl) && (
          <Button variant="link" label={formatMessage('editor.remove')} onPress={() => setNewAvatar(null)} />
        )}
      </View>
      <DisplayNameField />
      <FormField
        multiline
        name="bio"
        label={formatMessage('profile.bio')}
        invalidText={formatMessage('common.lengthRange', USER_LIMITS.bio)}
        style={layout.textArea}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  avatarRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 18 },
});

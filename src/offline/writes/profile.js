import { nestProfileFields } from '../../lib/profile';
import { editProfile, setAvailability } from '../../services/profile';

// Both replies hold the whole profile, so the writes share a record key and their replies apply in order.
const profileRecord = {
  getRecordKey: () => 'profile',
  resource: 'profile',
  applyResult: (_profile, updatedProfile) => updatedProfile,
};

export const profileWrites = {
  editProfile: {
    ...profileRecord,
    send: (api, { edits }, { config }) => editProfile(api, nestProfileFields(edits), config),
    describe: (_payload, t) => ({ icon: 'person-outline', title: t('profile.editWrite'), screen: 'EditProfile' }),
  },
  setAvailability: {
    ...profileRecord,
    send: (api, { availableFrom }, { config }) => setAvailability(api, availableFrom, config),
    supersedes: ['setAvailability'],
    describe: (_payload, t) => ({
      icon: 'calendar-outline',
      title: t('profile.availability.write'),
      screen: 'Profile',
    }),
  },
};

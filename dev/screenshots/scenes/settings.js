const email = 'rizky@example.com';
const openHelp = ({ openScreen }) => openScreen('Help');

const scenes = [
  { name: 'overview', email, height: 1100, run: ({ openScreen }) => openScreen('Settings') },
  {
    name: 'appearance',
    email,
    async run({ openScreen, press }) {
      await openScreen('Settings');
      await press('settings.appearance');
    },
  },
  {
    name: 'sign-out-unsent',
    email,
    async run({ openScreen, fill, press }) {
      await openScreen('EditProfile');
      await fill('profile.fields.address', 'Jl. Melati 4');
      await openScreen('Settings');
      await press('settings.signOut');
    },
  },
  { name: 'licences', email, run: ({ openScreen }) => openScreen('Licences') },
  { name: 'licence-text', email, run: ({ openScreen }) => openScreen('LicenceText', { packageName: 'react-native' }) },
  { name: 'help', email, height: 1100, run: openHelp },
  { name: 'help-error', email, beforeSignIn: ({ failRoute }) => failRoute('/company'), run: openHelp },
];

module.exports = { scenes };

import { configure } from '@testing-library/react-native';

// A cold Babel cache and a real server are both slow.
configure({ asyncUtilTimeout: 20_000 });

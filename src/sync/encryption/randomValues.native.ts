// Hermes has no crypto.getRandomValues. This one reads SecRandomCopyBytes on iOS and SecureRandom on Android.
import 'react-native-get-random-values';

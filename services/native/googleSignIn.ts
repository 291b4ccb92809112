import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { GoogleAuthProvider } from 'firebase/auth';
import type { SignInService } from '../types';

export function createGoogleSignIn(webClientId: string): SignInService {
  GoogleSignin.configure({ webClientId });
  return {
    async getCredential() {
      await GoogleSignin.hasPlayServices();
      const { data } = await GoogleSignin.signIn();
      if (!data) return null;
      if (!data.idToken) throw new Error('Google gave no ID token. Check the web client id.');
      return GoogleAuthProvider.credential(data.idToken);
    },
    async forget() {
      await GoogleSignin.signOut();
    },
  };
}

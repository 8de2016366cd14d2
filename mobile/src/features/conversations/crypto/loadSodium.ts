// Named imports: the native default export lacks the sealed-box functions.
import {
  base64_variants,
  crypto_box_easy,
  crypto_box_keypair,
  crypto_box_open_easy,
  crypto_box_seal,
  crypto_box_seal_open,
  crypto_generichash,
  crypto_secretbox_easy,
  crypto_secretbox_open_easy,
  from_base64,
  randombytes_buf,
  to_base64,
  to_string,
  ready,
} from 'react-native-libsodium';
import type {Sodium} from './sodium';

export async function loadSodium(): Promise<Sodium> {
  await ready;
  return {
    base64_variants,
    crypto_box_easy,
    crypto_box_keypair,
    crypto_box_open_easy,
    crypto_box_seal,
    crypto_box_seal_open,
    crypto_generichash,
    crypto_secretbox_easy,
    crypto_secretbox_open_easy,
    from_base64,
    randombytes_buf,
    to_base64,
    to_string,
  };
}

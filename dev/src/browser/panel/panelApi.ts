import type {Session} from '@samewhere/contract';
import axios from 'axios';
import type {PanelData} from '../../panel/types';

export async function fetchPanelData() {
  return (await axios.get<PanelData>('/dev/panel')).data;
}

export async function createSession(email: string) {
  return (await axios.post<Session>('/dev/sessions', {email})).data;
}

export function getErrorMessage(error: Error): string {
  const serverMessage =
    axios.isAxiosError<{message?: string}>(error) &&
    error.response?.data.message;
  return serverMessage || error.message;
}

import { create } from 'zustand';

import { Database, DatabaseTooNew } from '../storage/database';
import { clearCache } from '../storage/files';
import {
  loadProfile,
  savePreferredDevice,
  saveProfile,
  type Device,
  type Profile,
} from '../storage/profile';
import { loadUnsaved, type UnsavedScan } from '../storage/reports';
import { waitForSoleUse } from '../storage/soleUse';

interface AppState {
  /** Null until the database is open. */
  profile: Profile | null;
  preferredDevice: Device | null;
  startupProblem: 'other_tab' | 'newer' | 'failed' | null;
  /** What a scan had read when the app was last closed. */
  interrupted: UnsavedScan | null;
  /** Goes up with every change to the saved reports, so that screens load them again. */
  reportsVersion: number;
  /** Goes up when a restore or a wipe replaces the profile under its fields. */
  profileVersion: number;
  /** Goes up with "Delete all my data", so that no form keeps a plate on screen. */
  wipes: number;
}

export const useAppStore = create<AppState>(() => ({
  profile: null,
  preferredDevice: null,
  startupProblem: null,
  interrupted: null,
  reportsVersion: 0,
  profileVersion: 0,
  wipes: 0,
}));

let opened: Database | null = null;

export function database(): Database {
  if (!opened) throw new Error('The database is not open yet');
  return opened;
}

export function useProfile(): Profile {
  const profile = useAppStore((state) => state.profile);
  if (!profile) throw new Error('The profile is not loaded yet');
  return profile;
}

export async function reloadProfile(): Promise<void> {
  const { profile, device } = await loadProfile(database());
  useAppStore.setState((state) => ({
    profile,
    preferredDevice: device,
    profileVersion: state.profileVersion + 1,
  }));
}

export async function startApp(): Promise<void> {
  try {
    await waitForSoleUse(() => useAppStore.setState({ startupProblem: 'other_tab' }));
    opened = await Database.open();
    clearCache();
    useAppStore.setState({ interrupted: await loadUnsaved(opened) });
    await reloadProfile();
    useAppStore.setState({ startupProblem: null });
  } catch (error) {
    useAppStore.setState({ startupProblem: error instanceof DatabaseTooNew ? 'newer' : 'failed' });
  }
}

export async function updateProfile(changes: Partial<Profile>): Promise<void> {
  await saveProfile(database(), changes);
  useAppStore.setState(({ profile }) => ({ profile: profile && { ...profile, ...changes } }));
}

export async function setPreferredDevice(device: Device | null): Promise<void> {
  await savePreferredDevice(database(), device);
  useAppStore.setState({ preferredDevice: device });
}

/** Runs a change to the saved reports, and tells the screens. */
export async function changeReports<T>(change: (database: Database) => Promise<T>): Promise<T> {
  try {
    return await change(database());
  } finally {
    useAppStore.setState((state) => ({ reportsVersion: state.reportsVersion + 1 }));
  }
}

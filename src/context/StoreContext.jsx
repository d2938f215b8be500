import { createContext, useContext, useState } from 'react';
import { useStore } from 'zustand';
import { createAppStore } from '../store/appStore';
import { useServices } from './ServicesContext';

const StoreContext = createContext(null);

export function StoreProvider({ children }) {
  const services = useServices();
  const [store] = useState(() => createAppStore(services));
  return <StoreContext value={store}>{children}</StoreContext>;
}

export function useAppStore(selector) {
  return useStore(useContext(StoreContext), selector);
}

export function useProfile() {
  return useAppStore((state) => state.profile);
}

export function useSettings() {
  return useAppStore((state) => state.settings);
}

export function useLocale() {
  return useAppStore((state) => state.locale);
}

export function useToday() {
  return useAppStore((state) => state.today);
}

export function useIsPremium() {
  return useAppStore((state) => state.settings.premium);
}

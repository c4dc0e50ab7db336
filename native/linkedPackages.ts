import { runTool } from './project';

export type Platform = 'android' | 'ios';

const autolink = (command: string, platform: string) =>
  JSON.parse(runTool('expo/bin/autolinking', [command, '--platform', platform, '--json']));

/** The packages that a native build links. Expo's modules and React Native's are listed apart. */
export function linkedPackages(platform: Platform): string[] {
  const { modules } = autolink('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = autolink('react-native-config', platform);
  return [
    ...modules.map((module: { packageName: string }) => module.packageName),
    ...Object.keys(dependencies).filter((name) => dependencies[name].platforms[platform]),
  ];
}

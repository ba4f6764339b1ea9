import { IOSConfig } from 'expo/config-plugins';

type BuildSettings = Record<string, string | undefined>;

/** The part of the `xcode` package's project that is read here. It ships no types. */
interface Project {
  pbxXCBuildConfigurationSection(): Record<string, { buildSettings?: Record<string, unknown> }>;
}

/** The settings of each target's Debug and Release build in the generated Xcode project. */
export function xcodeBuilds(): BuildSettings[] {
  const project = IOSConfig.XcodeUtils.getPbxproj('.') as Project;
  return Object.values(project.pbxXCBuildConfigurationSection())
    .map(({ buildSettings = {} }) =>
      Object.fromEntries(
        Object.entries(buildSettings).map(([name, value]) => [
          name,
          IOSConfig.XcodeUtils.unquote(String(value)),
        ]),
      ),
    )
    .filter((settings) => settings.PRODUCT_BUNDLE_IDENTIFIER);
}

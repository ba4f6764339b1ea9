import { IOSConfig } from 'expo/config-plugins';

type BuildSettings = Record<string, string | undefined>;

interface Configuration {
  name?: string;
  buildSettings?: Record<string, unknown>;
}

/** A reference to another object, whose name is in the comment. */
type Reference = { comment: string };

interface Target {
  buildPhases?: Reference[];
  fileSystemSynchronizedGroups?: Reference[];
}

/** The part of the `xcode` package's project that is read here. It ships no types. */
interface Project {
  pbxXCBuildConfigurationSection(): Record<string, Configuration>;
  pbxNativeTargetSection(): Record<string, Target>;
}

const { getPbxproj, unquote } = IOSConfig.XcodeUtils;

const isTarget = ({ buildSettings }: Configuration) => Boolean(buildSettings?.PRODUCT_BUNDLE_IDENTIFIER);

/** Each target's Debug and Release settings in the generated Xcode project, with those it inherits. */
export function xcodeBuilds(): BuildSettings[] {
  const configurations = Object.values((getPbxproj('.') as Project).pbxXCBuildConfigurationSection());
  return configurations.filter(isTarget).map((target) => {
    const project = configurations.find((other) => !isTarget(other) && other.name === target.name);
    const settings = Object.entries({ ...project?.buildSettings, ...target.buildSettings });
    return Object.fromEntries(settings.map(([name, value]) => [name, unquote(String(value))]));
  });
}

/** The folders whose files a target copies into its bundle without listing them. */
export function bundledFolders(): string[] {
  return Object.values((getPbxproj('.') as Project).pbxNativeTargetSection())
    .filter(({ buildPhases }) => buildPhases?.some(({ comment }) => comment === 'Resources'))
    .flatMap(({ fileSystemSynchronizedGroups = [] }) =>
      fileSystemSynchronizedGroups.map(({ comment }) => comment),
    );
}

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

const { getBuildConfigurationForListIdAndName, getPbxproj, unquote } = IOSConfig.XcodeUtils;

/** An object's id in project.pbxproj, and its name. */
interface Reference {
  value: string;
  comment: string;
}

interface NativeTarget {
  name: string;
  buildConfigurationList: string;
  buildPhases: Reference[];
  fileSystemSynchronizedGroups: Reference[];
}

export interface TargetDescription {
  bundleId: string;
  sourceDirectories: string[];
  embeddedProducts: string[];
  /** The keys and string values of the entitlements file, in order. */
  entitlements: string[];
}

function listNames(references: Reference[]): string[] {
  return references.map(({ comment }) => comment).sort();
}

function readEntitlements(path: string): string[] {
  const plist = readFileSync(join('ios', path), 'utf8');
  return [...plist.matchAll(/<(?:key|string)>(.+?)</g)].map((match) => match[1]);
}

/** Describes the Release configuration of a target of the generated Xcode project. */
export function describeTarget(name: string): TargetDescription {
  const project = getPbxproj('.');
  const target: NativeTarget = IOSConfig.Target.findNativeTargetByName(project, name)[1];
  const copyPhases = project.hash.project.objects.PBXCopyFilesBuildPhase;
  const { buildSettings } = getBuildConfigurationForListIdAndName(project, {
    configurationListId: target.buildConfigurationList,
    buildConfiguration: 'Release',
  })[1];

  return {
    bundleId: unquote(buildSettings.PRODUCT_BUNDLE_IDENTIFIER),
    sourceDirectories: listNames(target.fileSystemSynchronizedGroups),
    embeddedProducts: listNames(
      target.buildPhases.flatMap(({ value }) => copyPhases[value]?.files ?? []),
    ),
    entitlements: readEntitlements(unquote(buildSettings.CODE_SIGN_ENTITLEMENTS)),
  };
}

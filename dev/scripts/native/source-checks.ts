import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { localeValues } from '@/packages/api/types';

const TYPESCRIPT_TYPES: Record<string, string> = {
  String: 'string',
  Int: 'number',
  Double: 'number',
  Bool: 'boolean',
};

interface StringCatalog {
  strings: Record<string, { localizations: Record<string, { stringUnit: { value: string } }> }>;
}

registerDynamicLanguage({ kotlin, swift });

function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

function listSources(extension: string): string[] {
  return ['modules', 'targets'].flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith(extension))
      .map((path) => join(directory, path)),
  );
}

function findNodes(parent: SgNode, kind: string): SgNode[] {
  return parent.findAll({ rule: { kind } });
}

function parseFile(language: string, path: string): SgNode {
  return parse(language, readText(path)).root();
}

/** The parser represents a missing token, such as a closing parenthesis, as an empty node. */
function listSyntaxErrors(node: SgNode): string[] {
  if (node.kind() !== 'ERROR' && node.text() !== '') {
    return node.children().flatMap(listSyntaxErrors);
  }
  return [`line ${node.range().start.line + 1}: ${node.kind()}`];
}

/** Returns the first capture group of each match, and fails if there is none. */
function listCaptures(text: string, pattern: RegExp): string[] {
  const captures = [...text.matchAll(pattern)].map((match) => match[1]);
  assert.notEqual(captures.length, 0, `nothing matches ${pattern}`);
  return captures;
}

/** Converts `let days: [WidgetDay]` to `days: WidgetDay[]`. */
function convertSwiftProperty(declaration: string): string {
  return declaration
    .replace(/^let /, '')
    .replace(/\b[A-Z]\w+/, (type) => TYPESCRIPT_TYPES[type] ?? type)
    .replace(/\[(\w+)\]/, '$1[]');
}

/** Lists each property as `<type name>.<property>: <TypeScript type>`. */
function listProperties(
  types: SgNode[],
  propertyKind: string,
  convertProperty: (declaration: string) => string,
): string[] {
  return types.flatMap((type) =>
    findNodes(type, propertyKind).map(
      (property) => `${type.field('name')?.text()}.${convertProperty(property.text())}`,
    ),
  );
}

describe('syntax', () => {
  for (const [language, extension] of Object.entries({ swift: '.swift', kotlin: '.kt' })) {
    for (const path of listSources(extension)) {
      it(`parses ${path}`, () => {
        assert.deepEqual(listSyntaxErrors(parseFile(language, path)), []);
      });
    }
  }
});

describe('Swift and TypeScript', () => {
  const swiftText = listSources('.swift').map(readText).join('\n');

  it('declare the same summary', () => {
    const swiftFile = parseFile('swift', 'targets/_shared/WidgetSummary.swift');
    const typeScriptFile = parseFile(
      Lang.TypeScript,
      'packages/platform/widgets/widget-summary.ts',
    );

    const actual = listProperties(
      findNodes(swiftFile, 'class_declaration'),
      'property_declaration',
      convertSwiftProperty,
    );
    const expected = listProperties(
      findNodes(typeScriptFile, 'interface_declaration'),
      'property_signature',
      (declaration) => declaration.replace('SpriteName', 'string'),
    );

    assert.ok(expected.includes('WidgetEntry.days: WidgetDay[]'));
    assert.deepEqual(actual, expected);
  });

  it('use the same app group and key', () => {
    const typeScriptText = readText('packages/platform/widgets/apple-widget-service.ts');

    assert.deepEqual(
      listCaptures(readText('targets/_shared/SummaryStore.swift'), /static let .*"(.+)"/g).sort(),
      listCaptures(typeScriptText, /const [A-Z_]+ = '(.+)'/g).sort(),
    );
  });

  it('share every image and color that Swift names', () => {
    const missingNames = listCaptures(swiftText, /"(\w+\/[\w-]+)"/g).filter((name) => {
      const extension = name.startsWith('theme/') ? 'colorset' : 'imageset';
      return !existsSync(`targets/_shared/Generated.xcassets/${name}.${extension}`);
    });

    assert.deepEqual(missingNames, []);
  });

  for (const locale of localeValues) {
    it(`share every "${locale}" string that Swift names`, () => {
      const catalog: StringCatalog = JSON.parse(readText('targets/_shared/Localizable.xcstrings'));
      const messages = JSON.parse(readText(`packages/lib/i18n/locales/${locale}/widgets.json`));

      for (const key of listCaptures(swiftText, /"widgets\.(\w+)"/g)) {
        const { value } = catalog.strings[`widgets.${key}`].localizations[locale].stringUnit;
        assert.equal(value, messages[key]);
      }
    });
  }
});

import type { jsonSchemaTransformObject } from 'fastify-type-provider-zod';

type Document = ReturnType<typeof jsonSchemaTransformObject>;

interface DocumentParts {
  paths: object;
  components: { schemas: Record<string, object> };
}

const REFERENCE_PATTERN = /(?<="#\/components\/schemas\/)\w+/g;

function listReferences(value: unknown): string[] {
  return JSON.stringify(value).match(REFERENCE_PATTERN) ?? [];
}

/**
 * The zod transform emits `Name` and `NameInput` for every named schema. This removes the
 * unreferenced ones, and drops the suffix of a schema that only requests use.
 */
export function simplifySchemas(document: Document): Document {
  const { paths, components } = document as DocumentParts;
  // Iterating over a Set also visits the entries that the loop adds.
  const usedNames = new Set(listReferences(paths));
  for (const name of usedNames) {
    listReferences(components.schemas[name]).forEach(reference =>
      usedNames.add(reference),
    );
  }

  function getShortestName(name: string): string {
    const baseName = name.replace(/Input$/, '');
    return usedNames.has(baseName) ? name : baseName;
  }

  const schemas = Object.fromEntries(
    Object.entries(components.schemas)
      .filter(([name]) => usedNames.has(name))
      .map(([name, schema]) => [getShortestName(name), schema]),
  );
  const text = JSON.stringify({
    ...document,
    components: { ...components, schemas },
  });
  return JSON.parse(
    text.replace(REFERENCE_PATTERN, getShortestName),
  ) as Document;
}

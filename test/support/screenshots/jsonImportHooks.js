/** Node module hook that lets the app's locale files be imported without an import attribute. */
export async function resolve(specifier, context, resolveNext) {
  const result = await resolveNext(specifier, context);
  return result.url.endsWith('.json') ? { ...result, importAttributes: { type: 'json' } } : result;
}

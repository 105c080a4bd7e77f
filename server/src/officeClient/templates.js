import { keyOf, versionId } from '../store/collections.js';

/** Gives `templateOf(submission)`: the version of the template that it was filled in on. */
export async function loadTemplates(office) {
  const versions = new Map();
  for await (const templates of office.pages('templateVersions')) {
    for (const template of templates)
      versions.set(keyOf('templateVersions', template), template);
  }
  return ({ templateId, templateVersion }) =>
    versions.get(versionId(templateId, templateVersion));
}

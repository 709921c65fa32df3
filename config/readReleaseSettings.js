const { z } = require('zod');

/**
 * Request paths start with a slash and are appended to the URL.
 * @param {string} url
 */
function removeTrailingSlashes(url) {
  return url.replace(/\/+$/, '');
}

const environmentSchema = z.object({
  SPINWELL_API_URL: z.url({
    protocol: /^https$/,
    error:
      'must be the https URL of the server, such as https://api.example.com',
  }),
  SPINWELL_SETUP_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be the http or https URL of an appliance in set-up mode',
    })
    .default('http://192.168.4.1'),
  SPINWELL_GOOGLE_SERVICES_FILE: z.string().min(1).optional(),
});

/** @param {Record<string, string | undefined>} environment */
function readReleaseSettings(environment) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map(
      issue => `${issue.path.join('.')} ${issue.message}`,
    );
    throw new Error(`Invalid release configuration: ${problems.join('; ')}`);
  }
  return {
    apiUrl: removeTrailingSlashes(data.SPINWELL_API_URL),
    setupUrl: removeTrailingSlashes(data.SPINWELL_SETUP_URL),
    googleServicesFile: data.SPINWELL_GOOGLE_SERVICES_FILE,
  };
}

module.exports = { readReleaseSettings };

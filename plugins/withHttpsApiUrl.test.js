const withHttpsApiUrl = require('./withHttpsApiUrl');

const config = {name: 'Bolbol'};

function setEnvironment(nodeEnv, apiUrl) {
  jest.replaceProperty(process, 'env', {
    NODE_ENV: nodeEnv,
    EXPO_PUBLIC_API_URL: apiUrl,
  });
}

afterEach(() => jest.restoreAllMocks());

test('accepts an HTTPS URL in a release build', () => {
  setEnvironment('production', 'https://api.example.com');

  expect(withHttpsApiUrl(config)).toBe(config);
});

test.each([undefined, 'http://api.example.com', 'api.example.com', 'https://'])(
  'rejects %p in a release build',
  apiUrl => {
    setEnvironment('production', apiUrl);

    expect(() => withHttpsApiUrl(config)).toThrow('expected an https:// URL');
  },
);

test('accepts an HTTP URL in development', () => {
  setEnvironment('development', 'http://127.0.0.1:8080');

  expect(withHttpsApiUrl(config)).toBe(config);
});

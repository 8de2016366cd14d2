import {
  ApiError,
  createApi,
  routes,
  type ErrorBody,
  type Upload,
} from '@samewhere/contract';

export type HttpApi = ReturnType<typeof createHttpApi>;

/** A typed client over real HTTP. A refusal rejects with an `ApiError`. */
export function createHttpApi(
  serverUrl: string,
  getAccessToken?: () => string | Promise<string>,
) {
  async function sendRequest(
    method: string,
    url: string,
    body?: string | FormData,
  ) {
    const response = await fetch(serverUrl + url, {
      method,
      body,
      headers: {
        ...(getAccessToken && {
          authorization: `Bearer ${await getAccessToken()}`,
        }),
        ...(typeof body === 'string' && {'content-type': 'application/json'}),
      },
    });
    const responseBody: unknown =
      response.status === 204 ? undefined : await response.json();
    if (!response.ok) {
      throw ApiError.fromBody(responseBody as ErrorBody);
    }
    return responseBody;
  }

  return {
    ...createApi(({route, url, body}) =>
      sendRequest(route.method, url, JSON.stringify(body)),
    ),
    async uploadFile(
      bytes: Uint8Array,
      fileName = 'photo.jpg',
      mimeType = 'image/jpeg',
    ) {
      const form = new FormData();
      form.append(
        'file',
        new Blob([new Uint8Array(bytes)], {type: mimeType}),
        fileName,
      );
      return (await sendRequest(
        'POST',
        routes.createUpload.path,
        form,
      )) as Upload;
    },
  };
}

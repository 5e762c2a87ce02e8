import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';

import type { PhotoStorage } from './photoStorage';

const REQUEST_TIMEOUT_MS = 15_000;

export type S3Settings = {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
};

export function createS3Client({ endpoint, region, accessKeyId, secretAccessKey }: S3Settings): S3 {
  return new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // Self-hosted stores rarely support bucket subdomains or trailing checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { requestTimeout: REQUEST_TIMEOUT_MS, throwOnRequestTimeout: true },
  });
}

export function createS3Storage(settings: S3Settings): PhotoStorage {
  const client = createS3Client(settings);
  const { bucket } = settings;

  return {
    async putObject(key, jpeg) {
      await client.putObject({ Bucket: bucket, Key: key, Body: jpeg, ContentType: 'image/jpeg' });
    },

    async getObject(key) {
      try {
        const { Body: body } = await client.getObject({ Bucket: bucket, Key: key });
        return body ? Buffer.from(await body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    async deleteObjects(keyPrefix) {
      const pages = paginateListObjectsV2({ client }, { Bucket: bucket, Prefix: `${keyPrefix}/` });
      for await (const page of pages) {
        for (const object of page.Contents ?? []) {
          await client.deleteObject({ Bucket: bucket, Key: object.Key });
        }
      }
    },
  };
}

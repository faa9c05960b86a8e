import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { AwsClient } from 'aws4fetch';
import { expect, vi } from 'vitest';
import { createTemporaryDirectory, findFreePorts } from './resources';

const PORT_OPTIONS = ['s3', 'master', 'volume', 'filer'].flatMap((name) => [`${name}.port`, `${name}.port.grpc`]);

/** Starts SeaweedFS on the loopback interface, with one bucket that requires signed requests. */
export async function startSeaweedFs() {
  const directory = await createTemporaryDirectory();
  const ports = await findFreePorts(PORT_OPTIONS.length);
  const credentials = { accessKeyId: 'test-access-key', secretAccessKey: randomUUID() };
  const client = new AwsClient({ ...credentials, service: 's3', region: 'us-east-1', retries: 0 });
  const bucketUrl = `http://127.0.0.1:${ports[0]}/files`;
  const options = {
    dir: directory.path,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 16,
    'volume.max': 30,
    s3: true,
    's3.port.iceberg': 0,
    's3.localSocket': `${directory.path}/s3.sock`,
    'filer.localSocket': `${directory.path}/filer.sock`,
    ...Object.fromEntries(PORT_OPTIONS.map((name, index) => [name, ports[index]])),
  };

  function sendWhenReady(url, methods, timeoutMs) {
    async function sendRequests() {
      const signal = AbortSignal.timeout(timeoutMs);
      for (const method of methods) {
        const body = method === 'PUT' && url !== bucketUrl ? 'warm-up' : undefined;
        expect((await client.fetch(url, { method, body, signal })).ok).toBe(true);
      }
    }
    return vi.waitFor(sendRequests, { timeout: 90_000, interval: 250 });
  }

  const weed = spawn('weed', ['server', ...Object.entries(options).map(([name, value]) => `-${name}=${value}`)], {
    cwd: directory.path,
    env: {
      PATH: process.env.PATH,
      AWS_ACCESS_KEY_ID: credentials.accessKeyId,
      AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    stdio: 'ignore',
  });
  await once(weed, 'spawn');

  async function close() {
    weed.kill('SIGKILL');
    await once(weed, 'close');
    await directory.remove();
  }
  try {
    await sendWhenReady(bucketUrl, ['PUT'], 60_000);
    // Early requests wait up to 15 s for the volumes, which exceeds the server's timeout.
    await sendWhenReady(`${bucketUrl}/warm-up`, ['PUT', 'GET', 'DELETE'], 60_000);
    await sendWhenReady(`${bucketUrl}/warm-up`, ['PUT', 'GET', 'DELETE'], 3000);
  } catch (error) {
    await close();
    throw error;
  }

  return {
    settings: {
      S3_BUCKET_URL: bucketUrl,
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    async listObjectKeys() {
      const listing = await (await client.fetch(`${bucketUrl}?list-type=2`)).text();
      return Array.from(listing.matchAll(/<Key>(.+?)<\/Key>/g), ([, key]) => key);
    },
    suspend: () => weed.kill('SIGSTOP'),
    resume: () => weed.kill('SIGCONT'),
    close,
  };
}

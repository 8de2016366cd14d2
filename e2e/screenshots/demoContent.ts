import {
  readDemoImage,
  type DemoImageName,
} from '@samewhere/dev/demo/demoImages';
import type {ProfileInput} from '@samewhere/contract';
import type {Fixtures, TestUser} from '@samewhere/server/test/fixtures';

/** Returns the upload's id. */
export async function uploadDemoImage(
  user: Pick<TestUser, 'api'>,
  name: DemoImageName,
) {
  return (await user.api.uploadFile(await readDemoImage(name))).id;
}

/** Creates a user whose photo is the demo portrait named after them. */
export async function createPortraitUser(
  fixtures: Fixtures,
  displayName: string,
  options: Parameters<Fixtures['createUser']>[0] = {},
) {
  const user = await fixtures.createUser({...options, displayName});
  const {profile} = await user.api.getAccount();
  const photoId = await uploadDemoImage(
    user,
    `portraits/${displayName.toLowerCase()}`,
  );
  const body: ProfileInput = {...profile!, photoIds: [photoId]};
  await user.api.saveProfile({body});
  return user;
}

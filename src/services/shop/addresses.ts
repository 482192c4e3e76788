import { serverTimestamp } from 'firebase/firestore';
import { addressSchema, type Address, type Destination } from '../../../domain/shop/address';
import { readDoc, readPage, type Cursor, type Page } from '../firebase/read';
import { removeDoc, saveDoc } from '../firebase/write';

export function readAddresses(uid: string, after: Cursor | null): Promise<Page<Address>> {
  return readPage(
    {
      from: 'addresses',
      schema: addressSchema,
      where: [['userId', '==', uid]],
      orderBy: [['createdAt', 'desc']],
    },
    after,
  );
}

export function readAddress(id: string): Promise<Address> {
  return readDoc(`addresses/${id}`, addressSchema);
}

export function saveAddress(id: string, userId: string, content: Destination): Promise<void> {
  return saveDoc(`addresses/${id}`, content, { userId, createdAt: serverTimestamp() });
}

export function removeAddress(id: string): Promise<void> {
  return removeDoc(`addresses/${id}`);
}

import type { PickPhoto } from './photoPicker.types';

export const pickPhoto: PickPhoto = () =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png,image/webp';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

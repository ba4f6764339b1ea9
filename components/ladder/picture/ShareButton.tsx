import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import type Svg from 'react-native-svg';

import { Button } from '@/components/ui/Button';
import { Failure } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { shareFile } from '@/lib/services/share';

import { describePicture, type Picture } from './pictures';
import { Poster, POSTER } from './Poster';

const FILE_PX = { width: 3 * POSTER.width, height: 3 * POSTER.height };
/** What the sheet takes beside the picture, and above and below it. */
const MARGINS_PX = { width: 40, height: 230 };

function PictureSheet({ picture, onClose }: { picture: Picture; onClose: () => void }) {
  const { width, height } = useWindowDimensions();
  // In whole points, or the file would have a blank edge.
  const step = Math.floor(
    Math.min((width - MARGINS_PX.width) / 4, (height - MARGINS_PX.height) / 5, POSTER.width / 4),
  );
  const shown = { width: 4 * step, height: 5 * step };

  const poster = useRef<Svg>(null);
  const share = useMutation({
    async mutationFn() {
      // iOS never scales to the size that it is given. It draws what is shown, at the screen's density.
      const size = Platform.OS === 'ios' ? shown : FILE_PX;
      const base64 = await new Promise<string | undefined>((done) => poster.current?.toDataURL(done, size));
      if (!base64) throw new Error('The picture could not be made. Try again.');
      await shareFile({ name: `${picture.title}.png`, type: 'image/png', base64 });
    },
  });

  return (
    <Sheet title="Your picture" onClose={onClose}>
      <View
        accessible
        role="img"
        aria-label={describePicture(picture)}
        className="self-center overflow-hidden rounded-2xl"
      >
        <Poster ref={poster} picture={picture} {...shown} />
      </View>
      <Failure error={share.error} />
      <Button
        label={Platform.OS === 'web' ? 'Save picture' : 'Share picture'}
        busy={share.isPending}
        onPress={() => share.mutate()}
      />
    </Sheet>
  );
}

/** Shows a picture as others will see it, and then hands it to the share sheet. */
export function ShareButton({ picture, className }: { picture: Picture | null; className?: string }) {
  const [isOpen, setIsOpen] = useState(false);
  if (!picture) return null;
  return (
    <>
      <Button
        label="Share"
        icon={Share}
        variant="outline"
        className={className}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PictureSheet picture={picture} onClose={() => setIsOpen(false)} />}
    </>
  );
}

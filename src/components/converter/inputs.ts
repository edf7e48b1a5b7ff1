import Camera from 'lucide-react-native/icons/camera';
import ClipboardType from 'lucide-react-native/icons/clipboard-type';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';

export const INPUTS = ['pdf', 'web', 'photo', 'text'] as const;

export const INPUT_ICONS = {pdf: FileText, web: Globe, photo: Camera, text: ClipboardType};

import {PhotoButtons} from '@components/camera';
import {AppText, Banner, Card, Field, PillButton, PillTabs} from '@components/common';
import type {SourceForm} from '@hooks/converter/useSourceForm';
import {CONVERSION_LIMITS, type ConversionInput} from '@loopling/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {INPUTS} from './inputs';
import {InputDisc} from './InputTiles';
import {PhotoPages} from './PhotoPages';

interface Props {
  form: SourceForm;
  onSubmit(): void;
}

function Prompt({input, title, message}: {input: ConversionInput; title: string; message: string}) {
  return (
    <View className="items-center gap-1 py-3">
      <InputDisc input={input} size={80} />
      <AppText variant="title" className="mt-2 max-w-full text-center">
        {title}
      </AppText>
      <AppText variant="small" colour="muted" className="text-center">
        {message}
      </AppText>
    </View>
  );
}

function PdfInput({form}: Props) {
  const {t} = useTranslation();
  const {pages, fileBytes} = CONVERSION_LIMITS;
  return (
    <Card>
      <Prompt
        input="pdf"
        title={form.name || t('converter.input.pdf.title')}
        message={t('converter.pdf.limits', {pages, megabytes: fileBytes / 1024 ** 2})}
      />
      {form.pdfError && <Banner kind="error" message={form.pdfError} />}
      <PillButton
        tone={form.uri ? 'surface' : 'soft'}
        label={t(form.uri ? 'converter.pdf.change' : 'converter.pdf.choose')}
        onPress={form.choosePdf}
      />
    </Card>
  );
}

function WebInput({form, onSubmit}: Props) {
  const {t} = useTranslation();
  return (
    <Card>
      <Field
        label={t('converter.web.label')}
        hint={t('converter.web.hint')}
        placeholder={t('converter.web.placeholder')}
        value={form.address}
        onChangeText={address => form.change({address})}
        onSubmitEditing={onSubmit}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Card>
  );
}

function PhotoInput({form}: Props) {
  const {t} = useTranslation();
  const buttons = <PhotoButtons capture={form.capture} />;
  return form.uris.length > 0 ? (
    <>
      <PhotoPages uris={form.uris} onMove={form.movePage} onRemove={form.removePage} />
      {buttons}
    </>
  ) : (
    <Card>
      <Prompt input="photo" title={t('converter.photo.title')} message={t('converter.photo.tip')} />
      {buttons}
    </Card>
  );
}

function PastedInput({form}: Props) {
  const {t} = useTranslation();
  return (
    <Card>
      <Field
        label={t('converter.text.label')}
        hint={t('converter.text.hint')}
        placeholder={t('converter.text.placeholder')}
        limit={CONVERSION_LIMITS.textLength}
        value={form.text}
        onChangeText={text => form.change({text})}
        multiline
        autoCorrect={false}
        style={{height: 240}}
      />
    </Card>
  );
}

const PANELS = {pdf: PdfInput, web: WebInput, photo: PhotoInput, text: PastedInput};

export function SourcePicker({failure, ...props}: Props & {failure: string | null}) {
  const {t} = useTranslation();
  const {form} = props;
  const Panel = PANELS[form.input];
  return (
    <>
      <PillTabs
        label={t('converter.inputs')}
        options={INPUTS.map(value => ({value, label: t(`converter.input.${value}.tab`)}))}
        value={form.input}
        onChange={input => form.change({input})}
      />
      {failure && <Banner kind="error" message={failure} />}
      <Panel {...props} />
    </>
  );
}
